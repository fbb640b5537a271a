const SECTION_NAMES = ['signs', 'doNow', 'prevent', 'getHelp'];

/** Returns the signs and guidance of a catalog `condition` as lines, each list after its heading. */
export function listConditionLines(condition, t) {
  const sectionLines = SECTION_NAMES.filter((name) => condition[name].length > 0).flatMap(
    (name) => [t(`guide.sections.${name}`), ...condition[name]],
  );
  return condition.isNotifiable ? [...sectionLines, t('guide.notifiable')] : sectionLines;
}
