export type PhotoRoutes = {
  Photo: { childId: string; photoName: string; label: string };
};
