import { canOpen } from '@cahier/core/content/access';
import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import type { ContentItem, ItemOfType, ItemSummary } from '@cahier/core/content/items';
import type { OpenPack } from '@cahier/core/content/pack';
import type { ItemType } from '@cahier/core/content/source';
import { useIsFetching, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useChapter, useItemSummary } from '../../data/catalogue/use-catalogue';
import { useTier } from '../../data/entitlement/use-tier';
import { usePack } from '../../data/packs/use-pack';
import { useOnline } from '../../data/use-online';
import { useStrings } from '../../i18n/strings';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { chapterHref, hrefOf, paywallHref, TAB_OF_TYPE } from './links';
import { NotReady, type NotReadyProps } from './not-ready';
import { contentStrings } from './strings';

interface OpenChapter {
  chapter: CatalogueChapter;
  pack: OpenPack;
}

interface ItemGateProps<Type extends ItemType> {
  itemId: string;
  type: Type | Type[];
  children: (open: OpenChapter & { item: ItemOfType<Type> }) => ReactNode;
}

/** Draws its children once the item can be shown. Until then it is the whole screen, and says why. */
export function ItemGate<Type extends ItemType>({ itemId, type, children }: ItemGateProps<Type>): ReactNode {
  const summary = useItemSummary(itemId);
  if (summary.status !== 'ready') return <WaitingScreen {...summary} />;

  const { chapter } = summary.data;
  const types: ItemType[] = Array.isArray(type) ? type : [type];
  const isWanted = (item: ContentItem): item is ItemOfType<Type> => item.id === itemId && types.includes(item.type);
  return (
    <PackGate chapterId={chapter.id} wanted={[summary.data.item]}>
      {(pack) => {
        const item = pack.items.find(isWanted);
        return item ? children({ item, chapter, pack }) : <WaitingScreen status="missing" />;
      }}
    </PackGate>
  );
}

interface ChapterGateProps {
  chapterId: string;
  /** The screen has nothing to show without an open item of this type. */
  needs?: ItemType;
  children: (open: OpenChapter) => ReactNode;
}

/** The same as `ItemGate`, for a screen that draws on a whole chapter. */
export function ChapterGate({ chapterId, needs, children }: ChapterGateProps): ReactNode {
  const chapter = useChapter(chapterId);
  if (chapter.status !== 'ready') return <WaitingScreen {...chapter} />;
  const wanted = chapter.data.items.filter((item) => !needs || item.type === needs);
  return (
    <PackGate chapterId={chapterId} wanted={wanted}>
      {(pack) => children({ chapter: chapter.data, pack })}
    </PackGate>
  );
}

interface PackGateProps {
  chapterId: string;
  /** At least one of these must be open in the pack. */
  wanted: ItemSummary[];
  children: (pack: OpenPack) => ReactNode;
}

function PackGate({ chapterId, wanted, children }: PackGateProps): ReactNode {
  const pack = usePack(chapterId);
  const tier = useTier();
  const [first] = wanted;
  if (!first) return <WaitingScreen status="missing" />;
  if (!wanted.some((item) => canOpen(item, tier))) return <LockedScreen item={first} chapterId={chapterId} />;
  if (pack.status !== 'ready') return <WaitingScreen {...pack} />;

  const isInPack = pack.data.items.some(({ id }) => wanted.some((item) => item.id === id));
  return isInPack ? children(pack.data) : <OutdatedPackScreen />;
}

/** The pack on the device is older than the catalogue, or dates from before a purchase. The right one may be on its way. */
function OutdatedPackScreen(): ReactNode {
  const queryClient = useQueryClient();
  const failure = useOnline() ? 'error' : 'offline';
  const status = useIsFetching() > 0 ? 'loading' : failure;
  return <WaitingScreen status={status} retry={() => void queryClient.refetchQueries({ type: 'active' })} />;
}

export function WaitingScreen({ status, retry }: NotReadyProps): ReactNode {
  return (
    <Screen header={<Header />}>
      <NotReady status={status} retry={retry} />
    </Screen>
  );
}

function LockedScreen({ item, chapterId }: { item: ItemSummary; chapterId: string }): ReactNode {
  const t = useStrings(contentStrings);
  const seePremium = () => router.push(paywallHref(hrefOf(item, chapterId)));
  return (
    <Screen header={<Header title={item.title} fallback={chapterHref(chapterId, TAB_OF_TYPE[item.type])} />}>
      <EmptyState
        icon={Lock}
        title={t.locked}
        message={t.lockedBody}
        action={{ label: t.seePremium, onPress: seePremium }}
      />
    </Screen>
  );
}
