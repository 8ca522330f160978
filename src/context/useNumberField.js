import { useState } from 'react';

import { parseNumberInput } from '../domain/numberInput';
import { formatNumber, getDecimalSeparator } from '../locales/format';
import { i18n } from '../locales/i18n';

/**
 * Holds the text of a `NumberField`. `value` is `undefined` while the text is invalid, and
 * `errorMessage` appears once the field has lost focus or `revealError` was called. With
 * `limits.isOptional`, an empty text is the value `null`.
 */
export function useNumberField(initialValue, limits) {
  const formatLimit = (number) => formatNumber(number, limits.decimalCount);
  const [text, setText] = useState(initialValue === null ? '' : formatLimit(initialValue));
  const [isErrorRevealed, setIsErrorRevealed] = useState(false);
  const { value, errorCode } = parseNumberInput(text, limits, getDecimalSeparator());
  const range = { min: formatLimit(limits.min), max: formatLimit(limits.max) };

  return {
    text,
    setText,
    value,
    limits,
    isDirty: value !== initialValue,
    errorMessage: isErrorRevealed && errorCode ? i18n.t(`errors.number.${errorCode}`, range) : null,
    revealError: () => setIsErrorRevealed(true),
  };
}

/** Shows every field's error, and returns whether there is none. */
export function validateFields(...fields) {
  fields.forEach((field) => field.revealError());
  return fields.every((field) => field.value !== undefined);
}
