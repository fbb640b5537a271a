import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

/**
 * `useFormik` for a schema whose messages are translation keys. It adds `getError(name)`, which is
 * set once the user has tried to submit, and `getTextProps(name)` for a `TextField`.
 */
export function useTranslatedForm(config) {
  const { t } = useTranslation();
  const form = useFormik(config);
  const getError = (name) =>
    form.submitCount > 0 && form.errors[name] ? t(form.errors[name]) : null;
  const getTextProps = (name) => ({
    value: form.values[name],
    error: getError(name),
    onChangeText: (text) => form.setFieldValue(name, text),
  });
  return { ...form, getError, getTextProps };
}
