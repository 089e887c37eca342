import { Question } from '../../components/faq/Question';
import { EmptyState, Loaded, RowGroup, Screen } from '../../components/ui';
import { useFaq } from '../../hooks/faq';
import { useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function FaqScreen({ navigation }: ScreenProps<'Faq'>) {
  const t = useT();
  const faq = useFaq();
  return (
    <Screen onRefresh={faq.refetch}>
      <Loaded query={faq}>
        {items =>
          items.length === 0 ? (
            <EmptyState
              icon="help-circle-outline"
              title={t('faq.empty')}
              text={t('faq.emptyHint')}
              action={{
                label: t('faq.askExpert'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Chat' }),
              }}
            />
          ) : (
            <RowGroup>
              {items.map(item => (
                <Question key={item.id} item={item} />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
    </Screen>
  );
}
