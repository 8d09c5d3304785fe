CREATE TYPE link_status AS ENUM ('pending', 'accepted', 'declined');

-- owner_id sent the request and contact_id answers it. An accepted link is mutual.
CREATE TABLE contact_links (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    contact_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    status link_status NOT NULL,
    created_at timestamptz NOT NULL,
    CHECK (owner_id <> contact_id)
);
CREATE UNIQUE INDEX contact_links_one_per_pair
    ON contact_links (least(owner_id, contact_id), greatest(owner_id, contact_id));
CREATE INDEX ON contact_links (owner_id);
CREATE INDEX ON contact_links (contact_id);

-- Each link twice, once from the side of each person.
CREATE VIEW link_sides AS
    SELECT id AS link_id, status, owner_id AS user_id, contact_id AS other_id FROM contact_links
    UNION ALL
    SELECT id, status, contact_id, owner_id FROM contact_links;

-- The latest test alert in each direction of a link.
CREATE TABLE test_alerts (
    link_id uuid NOT NULL REFERENCES contact_links ON DELETE CASCADE,
    sender_id uuid NOT NULL,
    sent_at timestamptz NOT NULL,
    confirmed_at timestamptz,
    PRIMARY KEY (link_id, sender_id)
);
