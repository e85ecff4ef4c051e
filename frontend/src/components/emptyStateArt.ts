import blocked from '../../assets/empty/blocked.webp';
import error from '../../assets/empty/error.webp';
import gifts from '../../assets/empty/gifts.webp';
import inbox from '../../assets/empty/inbox.webp';
import likes from '../../assets/empty/likes.webp';
import location from '../../assets/empty/location.webp';
import offline from '../../assets/empty/offline.webp';
import permission from '../../assets/empty/permission.webp';
import search from '../../assets/empty/search.webp';
import visitors from '../../assets/empty/visitors.webp';

export const emptyStateArt = { blocked, error, gifts, inbox, likes, location, offline, permission, search, visitors };

export type EmptyStateArtName = keyof typeof emptyStateArt;
