import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCandidateProfile } from '@/hooks/user';
import { useFormat } from '@/lib/i18n/use-format';
import { CURRENCY_BY_COUNTRY } from '@/shared/rules/country';
import type { EarningsTotal } from '@/shared/schemas/earnings';

const ZERO_TOTAL = { pay: '0.00', pendingPay: '0.00', workedMinutes: 0, shiftCount: 0 };

function CurrencyTotal({ total }: { total: EarningsTotal }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatMoney } = useFormat();
  const { currency, pay, pendingPay, workedMinutes, shiftCount } = total;
  return (
    <Column>
      <Row wrap align="baseline">
        <Text variant="display">{formatMoney(pay)}</Text>
        <Text isMuted>{currency}</Text>
      </Row>
      <Row wrap gap="xxs" justify="space-between" align="baseline">
        <Text variant="label">
          {`${formatDuration(workedMinutes)} · ${t('earnings.shiftCount', { count: shiftCount })}`}
        </Text>
        {Number(pendingPay) > 0 && (
          <Text variant="caption" isMuted>
            {t('earnings.pendingPay', { amount: formatMoney(pendingPay) })}
          </Text>
        )}
      </Row>
    </Column>
  );
}

/** One total for each currency. `totals` is undefined until it has loaded. */
export function EarningsTotals({ totals }: { totals: EarningsTotal[] | undefined }): ReactNode {
  const currency = CURRENCY_BY_COUNTRY[useCandidateProfile().country];
  if (!totals) {
    return (
      <Column aria-hidden>
        <Text variant="display" isMuted>
          –
        </Text>
        <Text isMuted>{currency}</Text>
      </Column>
    );
  }
  if (totals.length === 0) return <CurrencyTotal total={{ ...ZERO_TOTAL, currency }} />;
  return totals.map((total) => <CurrencyTotal key={total.currency} total={total} />);
}
