import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RoutePreviewCards } from '../../components/profile/RoutePreviewCards';
import { Sheet } from '../../components/Sheet';
import { haveSameMacros } from '../../domain/common/macros';
import type { RoutePreview } from '../../domain/profile/previewFirstRoute';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectCurrentTargets } from '../../store/route/selectors';

interface ReviewChangesSheetProps {
  preview: RoutePreview;
  onConfirm: () => void;
  onClose: () => void;
}

export function ReviewChangesSheet({ preview, onConfirm, onClose }: ReviewChangesSheetProps) {
  const currentTargets = useAppSelector(selectCurrentTargets);
  const hasNewTargets = !haveSameMacros(preview.targets, currentTargets);
  const footer = (
    <>
      <Button fill variant="secondary" label="Keep editing" onPress={onClose} />
      <Button fill label="Save changes" onPress={onConfirm} />
    </>
  );
  return (
    <Sheet
      title={hasNewTargets ? 'Your new targets' : 'Your new route'}
      onClose={onClose}
      footer={footer}
    >
      <AppText color="secondaryText">
        {hasNewTargets
          ? 'They start today. Past weeks keep their own.'
          : 'Your daily targets stay the same.'}
      </AppText>
      <RoutePreviewCards preview={preview} previousKcal={currentTargets.kcal} />
    </Sheet>
  );
}
