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
import { LONG_RENDER_DELAY_MS, runAfterPaint } from '@/lib/scheduling/runAfterPaint';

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

    const replaceParams = (): void => {
      appliedRouteParams.add(nextParams);
      navigation.replaceParams(nextParams);
    };
    const isTyping = document.activeElement?.matches('input:not([type="checkbox"]), textarea');
    return runAfterPaint(replaceParams, isTyping ? TYPING_DEBOUNCE_MS : LONG_RENDER_DELAY_MS);
  }, [navigation, routeParams, isFocused, params]);
}
