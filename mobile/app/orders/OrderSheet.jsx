import { formatDate } from '@doughkeep/core/dates';
import { useState } from 'react';
import { AmountField } from '@/components/AmountField';
import { BottomSheet } from '@/components/BottomSheet';
import { EditSheetFooter } from '@/components/EditSheetFooter';
import { EqualRow } from '@/components/Layout';
import { TextField } from '@/components/TextField';
import { getCuisineIllustration } from '@/constants/cuisineIllustrations';
import { useOrderForm } from '@/hooks/useOrderForm';
import { CuisineSheet } from './CuisineSheet';
import { DateSheet } from './DateSheet';
import { PickerField } from './PickerField';

/**
 * Edits a stored or draft `order`, or adds one when there is none. `onSave(fields)` and the optional
 * `onDelete` close the sheet themselves. The children appear above the fields.
 */
export function OrderSheet({ order, isDateLocked, onSave, onDelete, onClose, children }) {
  const { control, currency, date, cuisine, hasUnsavedChanges, setField, submitOrder } = useOrderForm({
    order,
    onSave,
  });
  const [pickerName, setPickerName] = useState(null);

  function handleSelect(value) {
    setField(pickerName, value);
    setPickerName(null);
  }

  const pickerProps = { onSelect: handleSelect, onClose: () => setPickerName(null) };
  const amountProps = { control, currency };

  return (
    <BottomSheet
      title={order ? 'Edit order' : 'Add an order'}
      footer={
        <EditSheetFooter
          label="Save order"
          deleteLabel="Delete order"
          deleteQuestion="Delete this order?"
          onPress={submitOrder}
          onDelete={onDelete}
        />
      }
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      {children}
      <AmountField name="total" label="Total paid" placeholder="0" isLarge {...amountProps} />
      <TextField
        control={control}
        name="restaurant"
        label="Restaurant"
        placeholder="Optional"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <EqualRow>
        <PickerField
          label="Date"
          valueText={date === null ? 'Not sure' : formatDate(date, 'shortWithYear')}
          isDisabled={isDateLocked}
          onPress={() => setPickerName('date')}
        />
        <TextField
          control={control}
          name="time"
          label="Time"
          placeholder="Optional"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </EqualRow>
      <EqualRow>
        <AmountField name="fees" label="Fees" {...amountProps} />
        <AmountField name="tips" label="Tip" {...amountProps} />
      </EqualRow>
      <PickerField
        label="Cuisine"
        valueText={cuisine ?? 'Not sure'}
        illustration={getCuisineIllustration(cuisine)}
        onPress={() => setPickerName('cuisine')}
      />
      {pickerName === 'date' && <DateSheet date={date} {...pickerProps} />}
      {pickerName === 'cuisine' && <CuisineSheet cuisine={cuisine} {...pickerProps} />}
    </BottomSheet>
  );
}
