import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import type { Rule } from './rules';

type RulesFor<Values> = { [Name in keyof Values]?: Rule<Values[Name], unknown> };
type Setter = (value: unknown) => void;
type Errors<Values> = { [Name in keyof Values]?: string };

/** The values, each as its rule reads it. */
type Parsed<Values, Rules> = {
  [Name in keyof Values]: Name extends keyof Rules
    ? Rules[Name] extends Rule<never, infer Output>
      ? Output
      : Values[Name]
    : Values[Name];
};

export interface Binding<Value> {
  value: Value;
  onChange(value: Value): void;
  error: string | undefined;
  focusRequest: number | undefined;
}

export interface Form<Values, Output = unknown> {
  values: Values;
  /** The fields that differ from what the form opened with. */
  touched: (keyof Values)[];
  dirty: boolean;
  /** Props for one field: `<TextField label="Name" {...form.field('name')} />`. */
  field<Name extends keyof Values>(name: Name): Binding<Values[Name]>;
  set(patch: Partial<Values>): void;
  /** Shows a command's or the server's refusal beside a field, until that field changes. */
  setError(name: keyof Values, message: string): void;
  /** The same for several fields. The first takes the focus. */
  setErrors(errors: Errors<Values>): void;
  /** Gives the parsed values, or shows the errors, moves to the first and gives null. */
  validate(): Output | null;
  reset(values: Values): void;
}

export function useForm<Values extends object, Rules extends RulesFor<Values> = object>(
  initial: Values | (() => Values),
  rules?: Rules & RulesFor<NoInfer<Values>>,
): Form<Values, Parsed<Values, Rules>> {
  const [opened, setOpened] = useState(initial);
  const [values, setValues] = useState(opened);
  const [errors, setErrors] = useState<Errors<Values>>({});
  const [focus, setFocus] = useState<{ name?: keyof Values; request: number }>({ request: 0 });
  // A field keeps its setter, so one wrapped in `memo` is not drawn again by typing in another.
  const [setters] = useState(() => new Map<keyof Values, Setter>());
  const names = Object.keys(values) as (keyof Values)[];
  const touched = names.filter((name) => !isEqual(values[name], opened[name]));

  function show(found: Errors<Values>): void {
    setErrors(found);
    setFocus(({ request }) => ({ name: names.find((name) => found[name]), request: request + 1 }));
  }

  function set(patch: Partial<Values>): void {
    setValues((current) => ({ ...current, ...patch }));
    setErrors(
      (current) =>
        Object.fromEntries(
          Object.entries(current).filter(([name]) => !(name in patch)),
        ) as Errors<Values>,
    );
  }

  function setterOf(name: keyof Values): Setter {
    const setter: Setter = setters.get(name) ?? ((value) => set({ [name]: value } as object));
    setters.set(name, setter);
    return setter;
  }

  return {
    values,
    touched,
    dirty: touched.length > 0,
    set,
    field: (name) => ({
      value: values[name],
      onChange: setterOf(name),
      error: errors[name],
      focusRequest: focus.name === name ? focus.request : undefined,
    }),
    setError: (name, message) => show({ [name]: message } as Errors<Values>),
    setErrors: show,
    validate() {
      const parsed: Record<keyof Values, unknown> = { ...values };
      const found: Errors<Values> = {};
      for (const name of names) {
        const result = (rules as RulesFor<Values> | undefined)?.[name]?.(values[name]);
        if (result?.ok) parsed[name] = result.value;
        else if (result) found[name] = result.failure;
      }
      show(found);
      return Object.keys(found).length === 0 ? (parsed as Parsed<Values, Rules>) : null;
    },
    reset(next) {
      setOpened(next);
      setValues(next);
      setErrors({});
    },
  };
}
