export interface Option<Value> {
  value: Value;
  label: string;
}

/** Returns one option per key of `labels`, in declaration order. */
export function toOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  const options: Option<Value>[] = [];
  for (const value in labels) {
    options.push({ value, label: labels[value] });
  }
  return options;
}
