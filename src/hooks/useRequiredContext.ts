import { use, type Context } from 'react';

export function useRequiredContext<TValue>(context: Context<TValue | null>, name: string): TValue {
  const value = use(context);
  if (value === null) {
    throw new Error(`Context name=${name} has no provider`);
  }
  return value;
}
