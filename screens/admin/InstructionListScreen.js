import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useDisabledReason } from '../../components/admin/useAdminOps';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Summary } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Caption, Text } from '../../components/common/Text';
import { ListScreen } from '../../components/screen/ListScreen';
import { isolateText } from '../../locales/i18n';
import { selectSortedInstructions } from '../../store/admin/selectors';

/** Payment instructions are public, so they arrive by sync and not through an admin route. */
export function InstructionListScreen({ navigation }) {
  const { t } = useTranslation();
  const instructions = useSelector(selectSortedInstructions);
  const disabledReason = useDisabledReason();

  /** @param {import('../../api/schema').components['schemas']['PaymentInstruction']} instruction */
  function renderItem(instruction) {
    return (
      <Card onPress={() => navigation.navigate('AdminInstructionEditor', { instruction })}>
        <Summary
          icon="business-outline"
          title={instruction.bankName}
          caption={instruction.holderName}
          trailing={<Badge tone="accent" label={instruction.currency} />}
        />
        <Text variant="title">{isolateText(instruction.accountNumber)}</Text>
        {instruction.note ? <Caption>{isolateText(instruction.note)}</Caption> : null}
      </Card>
    );
  }

  return (
    <ListScreen
      title={t('accounting.instructions.title')}
      items={instructions}
      renderItem={renderItem}
      listHeader={
        instructions.length > 0 && <Notice message={t('accounting.instructions.purpose')} />
      }
      emptyState={
        <EmptyState
          icon="business-outline"
          title={t('accounting.instructions.emptyTitle')}
          message={t('accounting.instructions.purpose')}
        />
      }
      footer={
        <Button
          label={t('accounting.instructions.add')}
          icon="add"
          disabledReason={disabledReason}
          onPress={() => navigation.navigate('AdminInstructionEditor')}
        />
      }
    />
  );
}
