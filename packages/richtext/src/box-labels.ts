import type { BoxKind } from './document.ts';

/** They belong to the course, so they stay French whatever the interface's language. */
export const BOX_LABELS: Record<BoxKind, string> = {
  definition: 'Définition',
  property: 'Propriété',
  theorem: 'Théorème',
  method: 'Méthode',
  example: 'Exemple',
  remark: 'Remarque',
  proof: 'Démonstration',
  mistake: 'Erreur fréquente',
};
