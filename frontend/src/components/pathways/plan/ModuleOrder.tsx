import { moveModule } from '@stepwell/domain/pathways/moduleOrder';
import type { MappedModule } from '@stepwell/domain/pathways/courseMap';
import { useState } from 'react';
import { Section } from '../../kit/Section';
import { useToast } from '../../kit/Toast';
import { ModuleList } from './ModuleList';

interface ModuleOrderProps {
  modules: MappedModule[];
  moduleIds: string[];
  onChange: (moduleIds: string[]) => void;
  onDragging: (dragging: boolean) => void;
}

export function ModuleOrder({ modules, moduleIds, onChange, onDragging }: ModuleOrderProps) {
  const toast = useToast();
  // After a refused drag the data is unchanged, so the list is made afresh to put the row back.
  const [refusals, setRefusals] = useState(0);
  const ordered = moduleIds.flatMap((id) => modules.find((module) => module.id === id) ?? []);

  function move(from: number, to: number) {
    const result = moveModule(ordered, from, to);
    if ('refusal' in result) {
      setRefusals(refusals + 1);
      return toast.show(result.refusal);
    }
    onChange(result.moduleIds);
    toast.show(`${ordered[from]?.title} is now number ${to + 1}.`);
  }

  return (
    <Section title="Module order" detail="Drag a module, or use its arrows.">
      <ModuleList key={refusals} modules={ordered} onMove={move} onDragging={onDragging} />
    </Section>
  );
}
