import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';

import { createStore } from '../../store/createStore';
import { spacing } from '../../theme';
import { REQUIRED } from './formRules';
import { FormScreen } from './FormScreen';
import { SelectField } from './SelectField';

const FIELD_OFFSET = 900;
const Stack = createNativeStackNavigator();

function BoardForm() {
  const form = useForm({ defaultValues: { boardId: null } });
  return (
    <FormScreen worksOffline title="New task" form={form} onSubmit={jest.fn()}>
      <SelectField control={form.control} name="boardId" rules={REQUIRED} label="Board" options={[]} />
    </FormScreen>
  );
}

async function submitEmptyForm() {
  render(
    <StoreProvider store={createStore()}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Form" component={BoardForm} />
        </Stack.Navigator>
      </NavigationContainer>
    </StoreProvider>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('Fill this in.');
}

test('a failed submit scrolls to an invalid picker', async () => {
  View.prototype.measureLayout.mockImplementation((_ancestor, onMeasure) => onMeasure(0, FIELD_OFFSET));

  await submitEmptyForm();

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: FIELD_OFFSET - spacing.gutter });
});

test("screen readers hear a field's error", async () => {
  await submitEmptyForm();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Fill this in.');
});
