import {
  createIdParams,
  createVersionParams,
  findInList,
  type AdminResource,
} from './adminResource';
import type { ApiClient } from './client';
import type { GetPath } from './operations';
import { readData } from './readData';
import type {
  AdminCodeRound,
  AdminEvent,
  AdminTicketType,
  CodeRoundInput,
  Dj,
  DjInput,
  EventInput,
  FaqEntry,
  FaqEntryInput,
  Post,
  PostInput,
  Reward,
  RewardInput,
  Slot,
  SlotInput,
  TicketTypeInput,
  Venue,
  VenueInput,
  VipArea,
  VipAreaInput,
} from './schema';

const VIP_PATHS: GetPath[] = [
  '/events/{id}/vip-areas',
  '/vip-bookings',
  '/vip-bookings/{id}',
  '/admin/vip-bookings',
];

/** The reads that embed an event, and with it its venue's name and zone. */
const EVENT_PATHS: GetPath[] = [
  ...VIP_PATHS,
  '/events',
  '/events/{id}',
  '/posts',
  '/posts/{id}',
  '/djs/{id}',
  '/tickets',
  '/tickets/past',
  '/tickets/{id}',
  '/staff/events',
  '/admin/events',
  '/admin/posts',
  '/admin/orders',
  '/admin/overview',
];

const fetchEvent = (api: ApiClient, id: string) =>
  readData(api.GET('/admin/events/{id}', { params: { path: { id } } }));

export const venueResource: AdminResource<Venue, VenueInput> = {
  name: 'venue',
  sourcePath: '/venues',
  dependentPaths: [...EVENT_PATHS, '/admin/events/{id}'],
  createEntity: (api, body) => api.POST('/admin/venues', { body }),
  updateEntity: (api, venue, body) =>
    api.PUT('/admin/venues/{id}', { params: createVersionParams(venue), body }),
  deleteEntity: (api, venue) => api.DELETE('/admin/venues/{id}', { params: createIdParams(venue) }),
  fetchLatest: (api, venue) => findInList(api.GET('/venues'), venue),
};

export const eventResource: AdminResource<AdminEvent, EventInput> = {
  name: 'event',
  sourcePath: '/admin/events/{id}',
  dependentPaths: EVENT_PATHS,
  createEntity: (api, body) => api.POST('/admin/events', { body }),
  updateEntity: (api, { event, version }, body) =>
    api.PUT('/admin/events/{id}', { params: createVersionParams({ id: event.id, version }), body }),
  deleteEntity: (api, { event }) =>
    api.DELETE('/admin/events/{id}', { params: createIdParams(event) }),
  fetchLatest: (api, { event }) => fetchEvent(api, event.id),
};

export const createTicketTypeResource = (
  eventId: string,
): AdminResource<AdminTicketType, TicketTypeInput> => ({
  name: 'ticketType',
  sourcePath: '/admin/events/{id}',
  dependentPaths: EVENT_PATHS,
  createEntity: (api, body) =>
    api.POST('/admin/ticket-types', { params: { query: { eventId } }, body }),
  updateEntity: (api, ticketType, body) =>
    api.PUT('/admin/ticket-types/{id}', { params: createVersionParams(ticketType), body }),
  deleteEntity: (api, ticketType) =>
    api.DELETE('/admin/ticket-types/{id}', { params: createIdParams(ticketType) }),
  fetchLatest: async (api, ticketType) =>
    (await fetchEvent(api, eventId)).ticketTypes.find(({ id }) => id === ticketType.id),
});

export const createSlotResource = (eventId: string): AdminResource<Slot, SlotInput> => ({
  name: 'slot',
  sourcePath: '/admin/events/{id}',
  dependentPaths: ['/events/{id}', '/djs/{id}'],
  createEntity: (api, body) => api.POST('/admin/slots', { params: { query: { eventId } }, body }),
  updateEntity: (api, slot, body) =>
    api.PUT('/admin/slots/{id}', { params: createVersionParams(slot), body }),
  deleteEntity: (api, slot) => api.DELETE('/admin/slots/{id}', { params: createIdParams(slot) }),
  fetchLatest: async (api, slot) =>
    (await fetchEvent(api, eventId)).slots.find(({ id }) => id === slot.id),
});

export const djResource: AdminResource<Dj, DjInput> = {
  name: 'dj',
  sourcePath: '/djs',
  dependentPaths: ['/djs/{id}', '/events/{id}', '/admin/events/{id}'],
  createEntity: (api, body) => api.POST('/admin/djs', { body }),
  updateEntity: (api, dj, body) =>
    api.PUT('/admin/djs/{id}', { params: createVersionParams(dj), body }),
  deleteEntity: (api, dj) => api.DELETE('/admin/djs/{id}', { params: createIdParams(dj) }),
  fetchLatest: (api, dj) => findInList(api.GET('/djs'), dj),
};

export const postResource: AdminResource<Post, PostInput> = {
  name: 'post',
  sourcePath: '/admin/posts',
  dependentPaths: ['/posts', '/posts/{id}'],
  createEntity: (api, body) => api.POST('/admin/posts', { body }),
  updateEntity: (api, post, body) =>
    api.PUT('/admin/posts/{id}', { params: createVersionParams(post), body }),
  deleteEntity: (api, post) => api.DELETE('/admin/posts/{id}', { params: createIdParams(post) }),
  fetchLatest: (api, post) =>
    readData(api.GET('/admin/posts/{id}', { params: createIdParams(post) })),
};

export const faqEntryResource: AdminResource<FaqEntry, FaqEntryInput> = {
  name: 'faqEntry',
  sourcePath: '/faq',
  dependentPaths: [],
  createEntity: (api, body) => api.POST('/admin/faq', { body }),
  updateEntity: (api, faqEntry, body) =>
    api.PUT('/admin/faq/{id}', { params: createVersionParams(faqEntry), body }),
  deleteEntity: (api, faqEntry) =>
    api.DELETE('/admin/faq/{id}', { params: createIdParams(faqEntry) }),
  fetchLatest: (api, faqEntry) => findInList(api.GET('/faq'), faqEntry),
};

export const vipAreaResource: AdminResource<VipArea, VipAreaInput> = {
  name: 'vipArea',
  sourcePath: '/admin/vip-areas',
  dependentPaths: [...VIP_PATHS, '/events/{id}'],
  createEntity: (api, body) => api.POST('/admin/vip-areas', { body }),
  updateEntity: (api, vipArea, body) =>
    api.PUT('/admin/vip-areas/{id}', { params: createVersionParams(vipArea), body }),
  deleteEntity: (api, vipArea) =>
    api.DELETE('/admin/vip-areas/{id}', { params: createIdParams(vipArea) }),
  fetchLatest: (api, vipArea) => findInList(api.GET('/admin/vip-areas'), vipArea),
};

export const rewardResource: AdminResource<Reward, RewardInput> = {
  name: 'reward',
  sourcePath: '/admin/rewards',
  dependentPaths: ['/rewards'],
  createEntity: (api, body) => api.POST('/admin/rewards', { body }),
  updateEntity: (api, reward, body) =>
    api.PUT('/admin/rewards/{id}', { params: createVersionParams(reward), body }),
  deleteEntity: (api, reward) =>
    api.DELETE('/admin/rewards/{id}', { params: createIdParams(reward) }),
  fetchLatest: (api, reward) => findInList(api.GET('/admin/rewards'), reward),
};

export const roundResource: AdminResource<AdminCodeRound, CodeRoundInput> = {
  name: 'round',
  sourcePath: '/admin/rounds',
  dependentPaths: ['/rounds/active'],
  createEntity: (api, body) => api.POST('/admin/rounds', { body }),
  updateEntity: (api, round, body) =>
    api.PUT('/admin/rounds/{id}', { params: createVersionParams(round), body }),
  deleteEntity: (api, round) => api.DELETE('/admin/rounds/{id}', { params: createIdParams(round) }),
  async fetchLatest(api, round) {
    let cursor: string | undefined;
    do {
      const page = await readData(api.GET('/admin/rounds', { params: { query: { cursor } } }));
      const latestRound = page.items.find(({ id }) => id === round.id);
      if (latestRound) return latestRound;
      cursor = page.nextCursor;
    } while (cursor);
    return undefined;
  },
};
