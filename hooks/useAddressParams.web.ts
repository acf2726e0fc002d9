import {
  useIsFocused,
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';

import { omitEmptyParams, type LinkParams } from '@/lib/nutrition/linkParams';

import { appliedRouteParams } from './useLinkParams';

const TYPING_DEBOUNCE_MS = 300;

type ParamList = Record<string, LinkParams | undefined>;

export function useAddressParams(params: LinkParams): void {
  const navigation = useNavigation<NavigationProp<ParamList>>();
  const routeParams = useRoute<RouteProp<ParamList>>().params;
  const isFocused = useIsFocused();

  useEffect(() => {
    // `foodId` is part of the path, and no view changes it.
    const nextParams = { ...params, ...omitEmptyParams({ foodId: routeParams?.foodId }) };
    if (!isFocused || shallow(nextParams, routeParams ?? {})) return;

    const isTyping = document.activeElement?.matches('input:not([type="checkbox"]), textarea');
    const timeout = setTimeout(
      () => {
        appliedRouteParams.add(nextParams);
        navigation.replaceParams(nextParams);
      },
      isTyping ? TYPING_DEBOUNCE_MS : 0
    );
    return () => clearTimeout(timeout);
  }, [navigation, routeParams, isFocused, params]);
}
