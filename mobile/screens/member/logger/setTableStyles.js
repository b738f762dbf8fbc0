import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../../src/theme';

/** Column geometry shared by the set table's heading and rows. */
export const setTableStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  heading: { marginBottom: spacing.xs },
  numberColumn: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  previousColumn: { flex: 3, paddingRight: spacing.xs },
  inputColumns: { flex: 5, flexDirection: 'row', gap: 6 },
  integerColumn: { flex: 3 },
  decimalColumn: { flex: 4 },
  checkColumn: { width: sizes.touchTarget, marginLeft: 6 },
});
