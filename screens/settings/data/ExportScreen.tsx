import Banknote from 'lucide-react-native/icons/banknote';
import Cake from 'lucide-react-native/icons/cake';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { IconTile } from '../../../components/graphics/IconTile';
import { InnerScreen } from '../../../components/layout/InnerScreen';
import { GroupCaption } from '../../../components/lists/GroupCaption';
import { MenuRow } from '../../../components/lists/MenuRow';
import { Rows } from '../../../components/lists/Rows';
import { Card } from '../../../components/surfaces/Card';
import { Headline } from '../../../components/text/Headline';
import { Text } from '../../../components/text/Text';
import { useAppSelector } from '../../../hooks/useStore';
import { useCount } from './useCount';
import { useExport } from './useExport';

export function ExportScreen(): ReactElement {
  const isRepairing = useAppSelector(state => state.sync.bookmark.isRepairing);
  const { making, share } = useExport();

  const sheets = [
    {
      kind: 'orders',
      icon: Cake,
      title: 'Orders',
      subtitle: `${useCount('orders')}, with costs and profit`,
    },
    {
      kind: 'payments',
      icon: Banknote,
      title: 'Payments',
      subtitle: `${useCount('payments')}, refunds included`,
    },
    {
      kind: 'customers',
      icon: Users,
      title: 'Customers',
      subtitle: `${useCount('customers')}, with contact details`,
    },
  ] as const;

  return (
    <InnerScreen
      title="Export my data"
      footer={
        <Button
          icon={Share}
          label="Export everything"
          busy={making === 'everything'}
          disabled={making !== null && making !== 'everything'}
          onPress={() => share('everything')}
        />
      }
    >
      <Headline
        picture={<IconTile icon={FolderDown} tone="brand" size="large" />}
        title="Yours to keep"
        message="Save a copy, or send one to your accountant. It works offline, with or without a subscription."
      />
      {isRepairing && (
        <Notice
          tone="warning"
          title="This phone is fetching your bakery again"
          message="Until it has finished, an export may miss some records."
        />
      )}
      <GroupCaption title="For a spreadsheet" aside="CSV" />
      <Rows card>
        {sheets.map(({ kind, ...row }) => (
          <MenuRow
            key={kind}
            {...row}
            subtitle={making === kind ? 'Making the file…' : row.subtitle}
            onPress={() => share(kind)}
          />
        ))}
      </Rows>
      <GroupCaption title="Everything" aside="JSON" />
      <Card>
        <Text variant="note">
          One file with your orders, customers, recipes, pantry, time, quotes, invoices and
          settings, for safe keeping or another app. Photos and PDFs are not in it.
        </Text>
      </Card>
    </InnerScreen>
  );
}
