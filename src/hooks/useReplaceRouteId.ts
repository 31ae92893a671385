import { CommonActions, useNavigation } from '@react-navigation/native';

/** The returned function sets every parameter that equals `oldId`, in any open route, to `newId`. */
export function useReplaceRouteId(): (oldId: string, newId: string) => void {
  const navigation = useNavigation();

  return (oldId, newId) => {
    for (const route of navigation.getState()?.routes ?? []) {
      for (const [name, value] of Object.entries(route.params ?? {})) {
        if (value === oldId) {
          navigation.dispatch({ ...CommonActions.setParams({ [name]: newId }), source: route.key });
        }
      }
    }
  };
}
