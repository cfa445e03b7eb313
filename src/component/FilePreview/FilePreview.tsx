import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GeneratedFile } from '../../utils/files/generatedFile';
import { parsePreview, type PreviewContent } from '../../utils/preview/parsePreview';
import { formatByteSize } from '../../utils/text/byteSize';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Card, CARD_PADDING, Divider } from '../layout/Card';
import { useShowToast } from '../overlay/ToastProvider';
import { SPACING } from '../theme/tokens';
import { CodePreview } from './CodePreview';
import { MarkdownPreview } from './MarkdownPreview';
import { SvgPreview } from './SvgPreview';
import { TablePreview } from './TablePreview';

type FilePreviewProps = {
  file: GeneratedFile;
  sizeBytes: number;
  onCopy: (text: string, fileName: string) => void;
};

/** Android sends the clipboard through a 1 MB buffer, at up to two bytes per character. */
const MAX_CLIPBOARD_LENGTH = 250_000;

const PreviewBody = memo(function PreviewBody({ content }: { content: PreviewContent }): ReactNode {
  switch (content.type) {
    case 'lines':
      return <CodePreview {...content} />;
    case 'markdown':
      return <MarkdownPreview {...content} />;
    case 'table':
      return <TablePreview {...content} />;
    case 'svg':
      return <SvgPreview {...content} />;
  }
});

/** A card that fills its parent and shows a file as the tool that opens it would. */
export function FilePreview({ file, sizeBytes, onCopy }: FilePreviewProps): ReactNode {
  const showToast = useShowToast();
  const { content, truncationNotice } = useMemo(() => parsePreview(file), [file]);

  function copyFileText(): void {
    // A pasted byte order mark would become part of the first cell.
    if (file.text.length <= MAX_CLIPBOARD_LENGTH) onCopy(file.text.replace(/^\uFEFF/, ''), file.name);
    else showToast({ tone: 'error', message: 'This file is too large to copy. Share it instead.' });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="monoSmallStrong" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
          {file.name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatByteSize(sizeBytes)}
        </AppText>
        <IconButton icon="content-copy" size={20} accessibilityLabel="Copy" onPress={copyFileText} />
      </View>
      <Divider />
      <PreviewBody key={file.kind} content={content} />
      {truncationNotice !== null && (
        <>
          <Divider />
          <AppText variant="small" color="textMuted" style={styles.notice}>
            {truncationNotice}
          </AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: CARD_PADDING },
  name: { flex: 1, paddingRight: SPACING.sm },
  notice: { padding: SPACING.sm, textAlign: 'center' },
});
