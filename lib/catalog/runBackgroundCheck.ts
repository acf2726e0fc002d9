import { assertIntegrity, type RunCheckStep } from './integrityCheck';

/** expo-sqlite runs each connection's queries on a thread pool, so this check delays no other query. */
export function runBackgroundCheck(runStep: RunCheckStep): Promise<void> {
  return runStep(assertIntegrity);
}
