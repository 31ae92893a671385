export type ProductRoutes = {
  OurFoods: { childId: string };
  Product: { childId: string; productId: string };
  EditProduct: { productId: string };
};
