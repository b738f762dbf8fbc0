import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';

import { useAppTheme } from '../src/theme';

const Stack = createStackNavigator();

/** A stack of `routes`: `{name: {component, isModal?}}`. The first route is the initial one. */
const AppStack = ({ routes }) => {
  const { isMotionReduced } = useAppTheme();
  const getAnimation = isModal => {
    if (isMotionReduced) {
      return 'none';
    }
    return isModal ? 'slide_from_bottom' : 'default';
  };

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: styles.card }}>
      {Object.entries(routes).map(([name, { component, isModal }]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={{ animation: getAnimation(isModal) }}
        />
      ))}
    </Stack.Navigator>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1 },
});

export default AppStack;
