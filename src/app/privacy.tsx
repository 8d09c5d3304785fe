import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';

const PARAGRAPHS_BY_HEADING = {
  'Who sees a trip': [
    "While a trip runs, your contacts can't tell that it exists. If you check in or cancel in time, they never learn of it.",
    "If you don't, the contacts you chose see its plan, its locations, your battery level, your phone number and your note. They lose access 7 days after you check in.",
    "Notifications and emails give your name, but never where you are or what you're doing.",
  ],
  'What else people see': [
    'Anyone with your invite code sees your name. Your contacts also see whether notifications and email can reach you.',
    'Everyone sees your ratings and photos, without your name or the time. Location and camera details are removed from photos.',
    'Only you see your tracks.',
  ],
  'What is stored, and for how long': [
    'The server stores your email, name, phone number, note, contacts, trips, tracks, ratings and photos until you delete them.',
    "A trip's locations are saved only with sharing on, and are deleted 30 days after the trip ends.",
    'Explore sends your rough position to sort walks by distance. It is not stored.',
    'You can download or delete your data from Profile at any time.',
  ],
  'Who runs the server': [
    "Your data is encrypted on its way to the server, but the server's operator can read it, and may keep backups.",
    'Apple or Google carry notifications to your phone. Mapbox supplies the maps, so it learns which areas you look at.',
  ],
};

export default function PrivacyScreen(): ReactNode {
  return (
    <Screen title="Privacy">
      {Object.entries(PARAGRAPHS_BY_HEADING).map(([heading, paragraphs]) => (
        <Card key={heading}>
          <AppText role="heading" variant="section">
            {heading}
          </AppText>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} color="secondary">
              {paragraph}
            </AppText>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
