import type { ComponentProps, ReactNode, Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { PixelScene } from '@/components/arcade/PixelScene';
import { Wordmark } from '@/components/arcade/Wordmark';
import { Divider } from '@/components/ui/Divider';
import { createStyles } from '@/lib/theme/createStyles';
import { RADIUS, spacing } from '@/lib/theme/tokens';

/** The `captureProps` of `useImageSharing`. */
export interface CaptureProps extends Pick<ViewProps, 'onLayout'> {
  ref: Ref<View>;
}

interface ShareCardFrameProps extends CaptureProps {
  scene: ComponentProps<typeof PixelScene>['name'];
  testID: string;
  children: ReactNode;
}

/** A shared image: a scene, the content and the wordmark. */
export function ShareCardFrame({ scene, children, ...viewProps }: ShareCardFrameProps) {
  const styles = useStyles();
  return (
    <View {...viewProps} collapsable={false} style={styles.image}>
      <View style={styles.frame}>
        <PixelScene name={scene} />
        <View style={styles.body}>
          {children}
          <Divider />
          <Wordmark size={14} align="center" allowFontScaling={false} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Opaque, because chat apps fill transparent corners with a colour of their own.
  image: { padding: spacing.xs, backgroundColor: colors.background },
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  body: { gap: spacing.md, padding: spacing.md },
}));
