import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { PackPhoto, SpeciesPhoto, useCatalog } from '@/features/content-pack/ui';

import type { GuidanceTarget } from '../domain/guidanceDelivery';

interface TargetPhotoProps {
  target: GuidanceTarget | undefined;
  isThumbnail: boolean;
  style: StyleProp<ViewStyle>;
}

/** A point without a photo shows its area's cover. */
export function TargetPhoto({ target, ...photoProps }: TargetPhotoProps): ReactElement {
  const catalog = useCatalog();
  if (target?.type === 'species') return <SpeciesPhoto {...photoProps} species={target.species} />;
  const photoId =
    target && (target.point.photoId ?? catalog?.getArea(target.point.areaId)?.coverPhotoId);
  return <PackPhoto {...photoProps} photoId={photoId} />;
}
