export interface WallRouteParams {
  PlaceOnWall: {workId: string};
}
