import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ActionButton } from '@/components/atomic/ActionButton';
import { RecordPhoto } from '@/components/organisms/photos/RecordPhoto';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { useChildProfile } from '@/hooks/useFamily';
import { joinDetails } from '@/presenters/formatters';

import type { ScreenProps } from '../routes';

/** The zoom factor at which small text on a photographed page is legible. */
const ZOOM_SCALE = 3;

export function PhotoScreen({ route }: ScreenProps<'Photo'>): ReactNode {
  const { t } = useTranslation();
  const { childId, photoName, label } = route.params;
  const { child } = useChildProfile(childId);
  const verticalScrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const horizontalScrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  // A square frame keeps the empty margin small for both portrait and landscape photos.
  const zoomedSize = { width: viewport.width * ZOOM_SCALE, aspectRatio: 1 };

  return (
    <ScreenTemplate
      title={joinDetails(child.name, label)}
      isScrollable={false}
      footer={
        <ActionButton
          variant='tonal'
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={t(isZoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      }
    >
      <ScrollView
        ref={verticalScrollRef}
        onContentSizeChange={(_width, height) =>
          verticalScrollRef.current?.scrollTo({
            y: (height - viewport.height) / 2,
            animated: false,
          })
        }
        onLayout={({ nativeEvent: { layout } }) =>
          setViewport({ width: layout.width, height: layout.height })
        }
      >
        <ScrollView
          horizontal
          ref={horizontalScrollRef}
          onContentSizeChange={width =>
            horizontalScrollRef.current?.scrollTo({
              x: (width - viewport.width) / 2,
              animated: false,
            })
          }
        >
          <RecordPhoto
            photoName={photoName}
            label={label}
            contentFit='contain'
            style={isZoomed ? zoomedSize : viewport}
          />
        </ScrollView>
      </ScrollView>
    </ScreenTemplate>
  );
}
