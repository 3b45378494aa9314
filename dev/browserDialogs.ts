/** On a phone, `aria-hidden` takes what is behind a dialog out of the focus order; a browser also needs `inert`. */
export function trapFocusInDialogs(): void {
  new MutationObserver((mutations) => {
    for (const { target } of mutations) {
      if (target instanceof HTMLElement) target.inert = target.ariaHidden === 'true';
    }
  }).observe(document.body, { subtree: true, attributeFilter: ['aria-hidden'] });
}
