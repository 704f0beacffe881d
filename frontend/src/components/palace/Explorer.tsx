import { coursesDrawn, type PalaceCourse } from '@stepwell/domain/palace/courses';
import { useMemo, useState } from 'react';
import { useModuleHues } from '../../hooks/palace/useModuleHues';
import type { ArrangedPalace } from '../../hooks/palace/usePalace';
import { useReplay } from '../../hooks/palace/useReplay';
import { IconButton } from '../kit/IconButton';
import { Screen } from '../shell/Screen';
import { ConceptList } from './ConceptList';
import { ConceptSheet } from './ConceptSheet';
import { CourseSwitcher } from './CourseSwitcher';
import { MapPanel } from './MapPanel';
import { sizeInWords, TITLE } from './wording';

const VIEWS = {
  map: {
    frame: 'wide',
    instruction: 'Tap a circle to open it. Then press Revise now.',
    toggle: { label: 'Show as a list', icon: 'list' },
  },
  list: {
    frame: 'column',
    instruction: 'Choose a concept from the list. Then press Revise now.',
    toggle: { label: 'Show as a map', icon: 'git-network-outline' },
  },
} as const;

interface ExplorerProps {
  arranged: ArrangedPalace;
  courses: PalaceCourse[];
  onChooseCourse: (courseId: string | null) => void;
}

/** A palace that has something in it, as a map or as a list. */
export function Explorer({ arranged, courses, onChooseCourse }: ExplorerProps) {
  const { palace, courseId } = arranged;
  const shownCourses = useMemo(() => coursesDrawn(palace, courses), [palace, courses]);
  const replay = useReplay(palace);
  const hueOf = useModuleHues(palace, shownCourses);
  const [listing, setListing] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const [sought, setSought] = useState<{ id: string }>();
  const open = palace.concepts.find(({ id }) => id === openId);
  const { frame, instruction, toggle } = VIEWS[listing ? 'list' : 'map'];
  const shared = { hueOf, onOpen: setOpenId };

  function seek(id: string) {
    setOpenId(undefined);
    setListing(false);
    setSought({ id });
  }

  function chooseCourse(id: string | null) {
    replay.goTo(replay.lastStep);
    setSought(undefined);
    onChooseCourse(id);
  }

  return (
    <Screen
      title={TITLE}
      frame={frame}
      instruction={instruction}
      speech={`${TITLE}. You have ${sizeInWords(palace)}. ${instruction}`}
      action={<IconButton {...toggle} onPress={() => setListing(!listing)} />}
    >
      {courses.length > 1 && <CourseSwitcher courses={courses} courseId={courseId} onChoose={chooseCourse} />}
      <MapPanel
        hidden={listing}
        arranged={arranged}
        courses={shownCourses}
        onChooseCourse={chooseCourse}
        replay={replay}
        openId={openId}
        sought={sought}
        {...shared}
      />
      {listing && <ConceptList replay={replay} {...shared} />}
      {open && (
        <ConceptSheet
          key={open.id}
          concept={open}
          palace={replay.shown}
          onSeek={() => seek(open.id)}
          onClose={() => setOpenId(undefined)}
          {...shared}
        />
      )}
    </Screen>
  );
}
