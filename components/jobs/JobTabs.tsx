import { router } from 'expo-router';
import { memo, type ReactNode, useState, ComponentType } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { InfoTab } from './InfoTab';
import { type JobTab, JobTabBar } from './JobTabBar';
import { NotesTab } from './NotesTab';

import { DocumentsTab } from '~/components/documents/DocumentsTab';
import { MediaTab } from '~/components/media/MediaTab';
import { PricingTab } from '~/components/pricing/PricingTab';
import { useAutosave } from '~/hooks/useAutosave';

const HIDDEN_STYLE = { opacity: 0, pointerEvents: 'none' } as const;

const TAB_COMPONENTS: Record<JobTab, ComponentType<{ jobId: string }>> = {
  info: memo(InfoTab),
  notes: memo(NotesTab),
  media: memo(MediaTab),
  pricing: memo(PricingTab),
  documents: memo(DocumentsTab),
};

/** A tab mounts on its first visit and then stays mounted, so that typed text survives a switch. */
export const JobTabs = memo(function JobTabs({
  jobId,
  selectedTab,
}: {
  jobId: string;
  selectedTab: JobTab;
}): ReactNode {
  const autosave = useAutosave();
  const [visitedTabs, setVisitedTabs] = useState([selectedTab]);
  if (!visitedTabs.includes(selectedTab)) setVisitedTabs([...visitedTabs, selectedTab]);
  // The Media tab holds no typed text, and unmounting it stops its audio.
  const mountedTabs = visitedTabs.filter((tab) => tab !== 'media' || tab === selectedTab);

  function selectTab(tab: JobTab): void {
    Keyboard.dismiss();
    void autosave.flush();
    router.setParams({ tab });
  }

  return (
    <>
      <JobTabBar selectedTab={selectedTab} onSelect={selectTab} />
      <View className="flex-1">
        {mountedTabs.map((tab) => {
          const Tab = TAB_COMPONENTS[tab];
          const isHidden = tab !== selectedTab;
          // Under `display: none` a FlashList measures its rows as empty and mounts all of them.
          return (
            <View
              key={tab}
              role="tabpanel"
              collapsable={false}
              aria-hidden={isHidden}
              style={[StyleSheet.absoluteFill, isHidden && HIDDEN_STYLE]}>
              <Tab jobId={jobId} />
            </View>
          );
        })}
      </View>
    </>
  );
});
