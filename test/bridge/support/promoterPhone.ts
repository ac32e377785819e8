/** The promoter's phone on a bridge's event, with riders and motos named as people name them. */

import { lineup, raceOrder } from '../../../domain/lineups';
import { signIn } from '../../support/crew';

export async function promoterPhone(track, promoterCode) {
  const member = await signIn(track, 'Dana Whitaker');
  await member.client.joinEvent(promoterCode);
  const [{ id: eventId }] = await track.sql('select event_id as id from staff where user_id = $1', [
    member.user.id,
  ]);

  async function look() {
    const day = await member.day(eventId);
    const entries = [...day.entries.values()].map((entry) => ({
      ...day.racers.get(entry.racerId),
      ...entry,
      className: day.classes.get(entry.classId).name,
    }));
    const riding = entries.filter((entry) => !entry.withdrawn);
    const moto = (race) => raceOrder(day).find(({ order }) => order === race);
    const riders = (race) =>
      lineup(day, moto(race).id).map((pick) => entries.find(({ id }) => id === pick.entryId));
    return {
      day,
      riding,
      moto,
      riders,
      gate: (race) => riders(race).map((rider) => rider.number),
      entry: (number, className) =>
        riding.find(
          (each) => each.number === number && each.className === (className ?? each.className),
        ),
    };
  }

  return {
    look,
    write: member.write,
    getRevision: async () => (await member.client.readDay(eventId)).revision,
    gate: async (race) => (await look()).gate(race),
    entry: async (...who) => (await look()).entry(...who),
    checkIn: async (...who) =>
      member.write('checkIn', (await look()).entry(...who).id, { checkedIn: true }),
    edit: async (number, fields, options) =>
      member.write('editRacer', (await look()).entry(number).racerId, { fields }, options),
    async transfer(number, to, from) {
      const { entry, day } = await look();
      const classId = [...day.classes.values()].find(({ name }) => name === to).id;
      return member.write('transferClass', entry(number, from).id, { classId });
    },
    /** `flags` names the riders who didn't finish, such as `{ 41: 'dnf' }`. */
    async submit(race, finishers, flags = {}) {
      const { moto, riders } = await look();
      const rows = riders(race).map(({ id, number }) => ({
        entryId: id,
        place: flags[number] ? null : finishers.indexOf(number) + 1,
        flag: flags[number] ?? 'finished',
      }));
      return member.write('submitResult', moto(race).id, { rows });
    },
  };
}
