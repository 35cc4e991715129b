import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, Sheet, Text } from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { InterestCount, InterestList, InterestPicker } from './InterestPicker';

/** Shows the form's `interests` and changes them in a sheet. */
export const InterestsField = ({ control }) => {
  const interests = useWatch({ control, name: 'interests' });
  const [isPicking, setIsPicking] = useState(false);
  const handleClose = () => setIsPicking(false);

  return (
    <View style={styles.field}>
      <Text isHeading variant="overline" color="inkFaint">
        Interests
      </Text>
      {interests.length > 0 && <InterestList interests={interests} />}
      <Button
        isCompact
        tone="secondary"
        label="Choose interests"
        onPress={() => setIsPicking(true)}
      />
      <Sheet
        isVisible={isPicking}
        title="Interests"
        footer={
          <>
            <InterestCount control={control} />
            <Button label="Done" onPress={handleClose} />
          </>
        }
        onClose={handleClose}
      >
        <InterestPicker control={control} />
      </Sheet>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.md },
});
