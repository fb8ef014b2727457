/** Stands for the reaction's emoji in a phrase. */
export const EMOJI_PLACEHOLDER = '{emoji}';

/**
 * The words that precede the quote, by emoji: English, Spanish, French and Portuguese, in that
 * order. iOS varies them by version and region.
 */
export const ADDITION_PHRASES: Record<string, string[]> = {
  '❤️': ['Loved', 'Le encantó', 'Le encanta', 'A adoré', 'A ajouté un « J’adore » à', 'Adorou'],
  '👍': ['Liked', 'Le gustó', 'Le gusta', 'A aimé', 'A ajouté un « J’aime » à', 'Curtiu'],
  '👎': [
    'Disliked',
    'No le gustó',
    'No le gusta',
    'N’a pas aimé',
    'A ajouté un « Je n’aime pas » à',
    'Não curtiu',
  ],
  '😂': ['Laughed at', 'Le dio risa', 'Le hace gracia', 'A ajouté un « Rire » à', 'Riu de'],
  '‼️': ['Emphasized', 'Emphasised', 'Exclamó por', 'Le sorprende', 'Enfatizou'],
  '❓': ['Questioned', 'Dudó sobre', 'Questionou'],
  [EMOJI_PLACEHOLDER]: [
    '{emoji} to',
    'Reacted {emoji} to',
    'Reacted with {emoji} to',
    '{emoji} a',
    'Reaccionó con {emoji} a',
    'Se ha reaccionado con {emoji} a',
    '{emoji} à',
    'A réagi avec {emoji} à',
    'Reagiu com {emoji} a',
  ],
};

export const REMOVAL_PHRASES: Record<string, string[]> = {
  '❤️': ['Removed a heart from'],
  '👍': ['Removed a like from'],
  '👎': ['Removed a dislike from'],
  '😂': ['Removed a laugh from'],
  '‼️': ['Removed an exclamation from', 'Removed an exclamation mark from'],
  '❓': ['Removed a question mark from'],
  [EMOJI_PLACEHOLDER]: ['Removed {emoji} from'],
};

/** What replaces the quote in a reaction to an attachment, by content type prefix. */
export const ATTACHMENT_NAMES: Record<string, string[]> = {
  'image/': ['an image', 'a photo', 'una imagen', 'une image', 'uma imagem'],
  'video/': ['a movie', 'a video', 'un video', 'un vídeo', 'une vidéo', 'um vídeo'],
  'audio/': ['an audio message', 'un mensaje de audio', 'un message audio'],
  '': ['an attachment', 'un archivo adjunto', 'une pièce jointe', 'um anexo'],
};
