import { screen } from '@testing-library/react-native';
import { holdKeys, renderApp } from '../setup/renderApp';

/** React gives a host element new props exactly when the component that owns it renders again. */
function findRerenderedTestIds(action) {
  const getPropsByTestId = () =>
    new Map(
      screen.getAllByTestId(/./, { includeHiddenElements: true }).map(({ props }) => [props.testID, props]),
    );
  const previousProps = getPropsByTestId();
  action();
  return [...getPropsByTestId()]
    .filter(([testId, props]) => previousProps.get(testId) !== props)
    .map(([testId]) => testId);
}

it('renders only the pressed key and the display on a key press', async () => {
  await renderApp();
  holdKeys(0);
  expect(findRerenderedTestIds(() => holdKeys(7)).sort()).toEqual(['chord-detail', 'chord-label', 'key-7']);
});
