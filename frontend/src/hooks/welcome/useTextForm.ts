import { checkText, type TextRule } from '@stepwell/domain/account/signUpRules';
import { useForm, type DefaultValues, type FieldErrors } from 'react-hook-form';

/** A form of text boxes that start empty. It needs no zod, so it can be in the first web script. */
export function useTextForm<Name extends string>(rules: Record<Name, TextRule>) {
  type Values = Record<Name, string>;
  const names = Object.keys(rules) as Name[];
  return useForm<Values>({
    defaultValues: Object.fromEntries(names.map((name) => [name, ''])) as DefaultValues<Values>,
    resolver(typed) {
      const checked = names.map((name) => ({ name, ...checkText(rules[name], typed[name]) }));
      const errors = checked.flatMap(({ name, problem }) =>
        problem ? [[name, { type: 'validate', message: problem }]] : [],
      );
      return errors.length > 0
        ? { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Values> }
        : { values: Object.fromEntries(checked.map(({ name, text }) => [name, text])) as Values, errors: {} };
    },
  });
}
