export type RouteParameters = {
  Organ: undefined;
};
