export function useSharedRecipeNavigation(): void {}
