import { formatDate } from '@doughkeep/core/dates';
import { useState } from 'react';
import { AmountField } from '@/components/AmountField';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Column, EqualRow, Row } from '@/components/Layout';
import { TextField } from '@/components/TextField';
import { getCuisineIllustration } from '@/constants/cuisineIllustrations';
import { SIZES } from '@/constants/theme';
import { useOrderForm } from '@/hooks/useOrderForm';
import { CuisineSheet } from './CuisineSheet';
import { DateSheet } from './DateSheet';
import { PickerField } from './PickerField';

function OrderActions({ onSave, onDelete }) {
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  if (isConfirmingDelete) {
    return (
      <>
        <AppText role="alert" variant="strong" align="center">
          Delete this order?
        </AppText>
        <EqualRow>
          <Button label="Keep it" variant="outline" onPress={() => setIsConfirmingDelete(false)} />
          <Button label="Delete" variant="danger" onPress={onDelete} />
        </EqualRow>
      </>
    );
  }

  return (
    <Row>
      {onDelete && (
        <IconButton
          icon="trash-outline"
          label="Delete order"
          background="tintRed"
          color="danger"
          size={SIZES.button}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      <Column flex={1}>
        <Button label="Save order" onPress={onSave} />
      </Column>
    </Row>
  );
}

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
      footer={<OrderActions onSave={submitOrder} onDelete={onDelete} />}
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
