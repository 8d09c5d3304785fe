import type { ReactNode } from 'react';

import { describeError } from '@/utils/apiError';

import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

interface QueryStatusProps {
  query: { data: unknown; error: unknown; refetch(): unknown };
  /** What the query loads, such as "your contacts". */
  subject: string;
  rowCount?: number;
}

/** The loading or error state of a query without data. It renders nothing once there is data. */
export function QueryStatus({ query, subject, rowCount }: QueryStatusProps): ReactNode {
  if (query.data !== undefined) return null;
  if (!query.error) return <Skeleton rowCount={rowCount} />;
  return (
    <Notice
      tone="danger"
      title={`Couldn't load ${subject}`}
      body={describeError(query.error)}
      actions={[{ label: 'Try again', onPress: () => query.refetch() }]}
    />
  );
}
