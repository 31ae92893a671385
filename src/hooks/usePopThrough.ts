import { StackActions, useNavigation } from '@react-navigation/native';

type RouteParams = ReactNavigation.RootParamList;

type PopThrough = <TName extends keyof RouteParams>(
  routeName: TName,
  params?: Partial<RouteParams[TName]>
) => void;

function includesParams(actualParams: object = {}, expectedParams: object = {}): boolean {
  return Object.entries(expectedParams).every(
    ([name, value]) => (actualParams as Record<string, unknown>)[name] === value
  );
}

/**
 * The returned function is an inclusive `popTo`: it also closes the nearest route that matches
 * `routeName` and `params`. If no route matches, it closes only the current screen.
 */
export function usePopThrough(): PopThrough {
  const navigation = useNavigation();

  return (routeName, params) =>
    navigation.dispatch(({ routes }) => {
      const matchIndex = routes
        .map(route => route.name === routeName && includesParams(route.params, params))
        .lastIndexOf(true);
      return StackActions.pop(matchIndex === -1 ? 1 : routes.length - matchIndex);
    });
}
