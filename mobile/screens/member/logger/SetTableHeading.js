import { View } from 'react-native';

import { AppText } from '../../../components';
import { SET_INPUTS } from '../../../src/domain/workouts/setInputs';
import { setTableStyles } from './setTableStyles';

const ColumnLabel = ({ style, children }) => (
  <AppText variant="label" color="textSubtle" align="center" style={style}>
    {children}
  </AppText>
);

const SetTableHeading = ({ unit }) => (
  <View aria-hidden style={[setTableStyles.row, setTableStyles.heading]}>
    <ColumnLabel style={setTableStyles.numberColumn}>Set</ColumnLabel>
    <ColumnLabel style={setTableStyles.previousColumn}>Last time</ColumnLabel>
    <View style={setTableStyles.inputColumns}>
      {SET_INPUTS[unit].columns.map(({ name, heading, isInteger }) => (
        <ColumnLabel
          key={name}
          style={isInteger ? setTableStyles.integerColumn : setTableStyles.decimalColumn}
        >
          {heading}
        </ColumnLabel>
      ))}
    </View>
    <View style={setTableStyles.checkColumn} />
  </View>
);

export default SetTableHeading;
