import { newProfileSchema } from '@amikina/rules/profile';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  FieldError,
  PageIntro,
  ScrollScreen,
  StepHeader,
  TickRow,
} from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { useMeta } from '../../../store/metaStore';
import { useAppForm } from '../../../utils/useAppForm';
import { HouseRules } from '../components/HouseRules';
import { LegalLinks } from '../components/LegalLinks';

const confirmationSchema = newProfileSchema.pick([
  'confirmsWoman',
  'acceptsRules',
]);

const Confirmation = ({ control, name, label }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <View>
      <TickRow
        label={label}
        isChecked={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
};

export const HouseRulesScreen = ({ navigation }) => {
  const meta = useMeta();
  const { control, handleSubmit } = useAppForm({
    schema: confirmationSchema,
    defaultValues: { confirmsWoman: false, acceptsRules: false },
  });

  return (
    <ScrollScreen
      gutter={spacing.xxxl}
      header={<StepHeader />}
      contentStyle={styles.content}
    >
      <PageIntro
        title="Community rules"
        text="They keep Amikina a safe place to make friends."
      />
      <HouseRules />
      <View style={styles.confirmations}>
        <Confirmation
          control={control}
          name="confirmsWoman"
          label="I am a woman"
        />
        <Confirmation
          control={control}
          name="acceptsRules"
          label="I accept the community rules"
        />
      </View>
      <View style={styles.actions}>
        <Button
          label="Continue with e-mail"
          onPress={handleSubmit(() => navigation.navigate('EmailAddress'))}
        />
        {meta?.signInMethods.includes('phone') && (
          <Button
            label="Use phone number"
            tone="outline"
            onPress={handleSubmit(() => navigation.navigate('PhoneNumber'))}
          />
        )}
        <LegalLinks />
      </View>
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  confirmations: { marginTop: 'auto' },
  actions: { gap: spacing.md },
});
