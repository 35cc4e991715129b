import { findInterest } from '@amikina/rules/interests';
import { useId } from 'react';
import { PhotoStrip } from './PhotoStrip.jsx';
import { Time } from './Time.jsx';

export const MemberProfile = ({ member }) => (
  <div className="stack">
    <PhotoStrip photos={member.photos} label="Profile photo" />
    {member.bio && (
      <p className="member-text" dir="auto">
        {member.bio}
      </p>
    )}
    <ul className="chips">
      {member.isMum && <li>Mum</li>}
      {member.interests.map(key => (
        <li key={key}>{findInterest(key).label}</li>
      ))}
    </ul>
  </div>
);

export const CollapsedProfile = ({ member }) => (
  <details>
    <summary>Her profile now</summary>
    <MemberProfile member={member} />
  </details>
);

export const MemberCard = ({ member, badges, actions, children }) => {
  const headingId = useId();

  return (
    <article className="card stack" aria-labelledby={headingId}>
      <div className="card-header">
        {member.photos.length > 0 && (
          <img className="avatar" src={member.photos[0].thumbnailUrl} alt="" />
        )}
        <div className="card-title">
          <div className="inline">
            <h2 id={headingId}>
              <bdi>{member.firstName}</bdi>
              {member.age && `, ${member.age}`}
            </h2>
            {badges}
          </div>
          {member.city && (
            <p className="caption">
              {member.city.name}, {member.city.country} · joined{' '}
              <Time value={member.createdAt} />
            </p>
          )}
        </div>
        <div className="actions">{actions}</div>
      </div>
      {children}
    </article>
  );
};
