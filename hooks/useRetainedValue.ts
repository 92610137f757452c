import { useState } from 'react';

/** Returns the last defined `value`, so that a deleted record stays visible as its screen closes. */
export function useRetainedValue<Value extends object>(
  value: Value | undefined
): Value | undefined {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value && value !== retainedValue) setRetainedValue(value);
  return value ?? retainedValue;
}
