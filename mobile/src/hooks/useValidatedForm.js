import { set, useForm } from 'react-hook-form';

import { parseFields } from '../domain/fieldParsers';

/**
 * A react-hook-form form whose submit handler receives parsed values. `parsers` maps field names to
 * field parsers. `validate(values)` runs once those pass and returns `{fieldPath: message}` for
 * rules that span fields, or nothing.
 */
export const useValidatedForm = ({ defaultValues, parsers, validate }) =>
  useForm({
    defaultValues,
    resolver: inputs => {
      const parsed = parseFields(inputs, parsers);
      const messages = parsed.isValid ? (validate?.(parsed.values) ?? {}) : parsed.errors;
      const errors = {};
      for (const [path, message] of Object.entries(messages)) {
        set(errors, path, { type: 'validate', message });
      }
      return { values: parsed.values, errors };
    },
  });
