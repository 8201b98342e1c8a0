import { useState } from 'react';
import { SIZES } from '@/constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Column, EqualRow, Row } from './Layout';

/** A sheet's main button. With `onDelete`, it is beside a delete button that first asks `deleteQuestion`. */
export function EditSheetFooter({ label, deleteLabel, deleteQuestion, onPress, onDelete }) {
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  if (isConfirmingDeletion) {
    return (
      <>
        <AppText role="alert" variant="strong" align="center">
          {deleteQuestion}
        </AppText>
        <EqualRow>
          <Button label="Keep it" variant="outline" onPress={() => setIsConfirmingDeletion(false)} />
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
          label={deleteLabel}
          background="tintRed"
          color="danger"
          size={SIZES.button}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      <Column flex={1}>
        <Button label={label} onPress={onPress} />
      </Column>
    </Row>
  );
}
