/* Members' photos, profiles and messages, and ads, as the back office shows them. */

.photo {
  display: grid;
  gap: 4px;
  text-decoration: none;
}

.photo img {
  width: 100%;
  max-height: 420px;
  background: var(--surface-inset);
  object-fit: contain;
  clip-path: inset(0 round 8px);
}

.photos:not(.single) img {
  aspect-ratio: 4 / 5;
}

.blurred {
  filter: blur(16px);
}

.photo:is(:hover, :focus-visible) .blurred {
  filter: none;
}

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 28px;
}

.transcript,
.transcript li,
.reporter-note {
  display: flex;
  flex-direction: column;
  gap: 4px;
}

.transcript {
  gap: 12px;
  padding: 0;
}

.transcript li {
  align-items: flex-start;
}

.transcript .reporter {
  align-items: flex-end;
}

.bubble {
  max-width: 460px;
  padding: 9px 14px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--white);
}

.transcript li:not(.author) .bubble {
  background: var(--surface-inset);
}

.transcript .reported .bubble {
  border: 2px solid var(--primary);
  background: var(--primary-tint);
}

.reported strong {
  color: var(--primary);
}

.ad {
  text-decoration: none;
}

.ad img {
  width: 100%;
  aspect-ratio: 380 / 420;
  object-fit: cover;
}

.ad div {
  padding: 12px 16px 16px;
}

.ad p {
  margin-bottom: 8px;
}
