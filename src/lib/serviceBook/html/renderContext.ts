import type { TextContext } from '@/domain/textContext';
import type { BookPhotos } from '../bookPhotos';

export type RenderContext = TextContext & Pick<BookPhotos, 'base64ByPath'>;
