import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/Facts';
import type { Alert } from '@/types/api';
import { listPlanFacts } from '@/utils/alertText';
import { getFirstName } from '@/utils/formatText';

import { AlertHeadline } from './AlertHeadline';
import { LastLocationCard } from './LastLocationCard';

/** The part of Alert detail that Plan trip also shows as a preview. */
export function AlertContent({ alert, now }: { alert: Alert; now: number }): ReactNode {
  const steps = [
    `Try calling or texting ${getFirstName(alert.display_name)} first.${alert.phone ? '' : " They didn't give BackBy a number."}`,
    'If you fear for their safety, call 000 and ask for Police. There is no 24-hour wait.',
  ];
  return (
    <>
      <AlertHeadline alert={alert} now={now} />
      {alert.status === 'alerted' && (
        <Card className="gap-2">
          <AppText role="heading" variant="section">
            What to do now
          </AppText>
          {steps.map((step, index) => (
            <View key={step} className="flex-row gap-2">
              <AppText variant="strong" className="min-w-4">
                {index + 1}.
              </AppText>
              <AppText className="flex-1">{step}</AppText>
            </View>
          ))}
          <AppText variant="strong">BackBy has not contacted emergency services.</AppText>
        </Card>
      )}
      <LastLocationCard alert={alert} now={now} />
      <Card>
        <AppText role="heading" variant="section">
          Their plan
        </AppText>
        <FactList facts={listPlanFacts(alert)} />
      </Card>
    </>
  );
}
