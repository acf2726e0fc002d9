import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { findPreset } from '@/lib/nutrition/scores/presets';
import { showLinkNotice } from '@/lib/state/showLinkNotice';
import { useUserDataStore } from '@/lib/state/userDataStore';

import { FormulaEditor } from './FormulaEditor';
import { PresetView } from './PresetView';
import { NEW_FORMULA_ID, type StackParamList } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function FormulaScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackParamList, 'Formula'>): ReactNode {
  const { openTab } = useAppNavigation();
  const [newId] = useState(() => randomUUID());
  const isNew = route.params.formulaId === NEW_FORMULA_ID;
  const id = isNew ? newId : route.params.formulaId;
  const preset = findPreset(id);
  const saved = useUserDataStore((data) => data.formulas.find((formula) => formula.id === id));
  const isMissing = !isNew && !preset && !saved;

  useEffect(() => {
    if (isNew && saved) navigation.setParams({ formulaId: saved.id });
  }, [isNew, saved, navigation]);

  // The formula was just deleted, or a link names one that does not exist.
  const lastFoundId = useRef<string>(undefined);
  useEffect(() => {
    if (!isMissing) {
      lastFoundId.current = id;
      return;
    }
    if (lastFoundId.current !== id) showLinkNotice([`formulas/${id}`]);
    openTab('Formulas');
  }, [isMissing, id, openTab]);

  if (isMissing) return null;
  return preset ? <PresetView preset={preset} /> : <FormulaEditor key={id} id={id} saved={saved} />;
}
