import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/adapters';

export function FakeDatePicker({ value, onChange, accessibilityLabel }: DatePickerProps) {
  return <TextInput aria-label={accessibilityLabel} value={value} onChangeText={onChange} />;
}
