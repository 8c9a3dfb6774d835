-- Rows in the released schema of revision 0002. Later revisions must upgrade them unedited.
INSERT INTO members (id, email, google_subject, status, is_organizer, qr_token, created_at, name, role, company, interests, link_url, photo_key, profile_completed_at, hidden_from_lists, reminders_enabled, news_enabled) VALUES
	('14efe924-a849-4499-b1e2-58f61833da88', 'mei@example.com', NULL, 'active', false, 'elND9mcZGuXqJppn8d7XUgDDnHss2WoE', '2026-11-26 19:13:45.217808+00', 'Mei Lin', 'Applied scientist', 'Vector Labs', '{Evals,RAG,Inference}', 'https://example.org/meilin', NULL, '2026-11-26 19:13:45.235937+00', false, true, true),
	('9705dac3-18ca-45fa-a6a7-19f41f71a31c', 'alex@example.com', NULL, 'active', false, '37XFnWtoSJTR_ovoWU8v5UYvDW_iC2dQ', '2026-11-26 19:13:45.277397+00', 'Alex Moreno', 'Founder', 'Loop', '{Evals,RAG,Agents}', 'https://example.com/alex', NULL, '2026-11-26 19:13:45.293603+00', false, true, true);
INSERT INTO auth_sessions (id, member_id, last_used_at) VALUES
	('0e8e38f1-248f-4ac4-8647-13d3a5a53b87', '14efe924-a849-4499-b1e2-58f61833da88', '2027-01-08 19:00:00.411048+00'),
	('36975bf4-62da-40dc-a912-d62cd0892565', '9705dac3-18ca-45fa-a6a7-19f41f71a31c', '2027-01-10 19:13:43.387157+00');
INSERT INTO events (id, external_id, type, title, description, venue_name, venue_address, lat, lng, starts_at, ends_at, time_zone, is_cancelled, is_public, sales_start_at, sales_end_at, spots_left, attendee_count, are_bookings_imported) VALUES
	('ad744a65-7f85-4166-89bd-a34de9ba7ecd', '2', 'social', 'Builders'' supper', 'No slides. Show what you''re building in three minutes, or just come and talk.
First time? Find an organizer at the door and we''ll introduce you.', 'Canal Yard', '8 Example Wharf, London', NULL, NULL, '2026-12-24 18:30:00+00', '2026-12-24 21:30:00+00', 'Europe/London', false, true, NULL, NULL, NULL, 2, false);
INSERT INTO check_ins (id, event_id, member_id, via_member_id, created_at) VALUES
	('5af255ba-ff2a-4423-a3bb-90d01b2463f8', 'ad744a65-7f85-4166-89bd-a34de9ba7ecd', '14efe924-a849-4499-b1e2-58f61833da88', '9705dac3-18ca-45fa-a6a7-19f41f71a31c', '2026-12-24 19:30:00.009504+00'),
	('d9e803b7-1ebe-4d59-b312-04726f967c88', 'ad744a65-7f85-4166-89bd-a34de9ba7ecd', '9705dac3-18ca-45fa-a6a7-19f41f71a31c', '14efe924-a849-4499-b1e2-58f61833da88', '2026-12-24 19:30:00.009504+00');
INSERT INTO notifications (id, member_id, key, kind, title, body, event_id, event_starts_at, is_read, created_at) VALUES
	('b4716e8b-1c35-4f35-9305-e7f51f120b2e', '14efe924-a849-4499-b1e2-58f61833da88', 'news:19e556e7-a383-4f75-aa9f-716a924122bd', 'news', 'Speakers wanted for next month', 'Built something you learned from? We have two 15-minute slots. Ask Priya.', NULL, NULL, false, '2027-01-10 19:13:43.557156+00'),
	('c9e4eee1-9711-4d71-84f5-186e88d26347', '9705dac3-18ca-45fa-a6a7-19f41f71a31c', 'news:19e556e7-a383-4f75-aa9f-716a924122bd', 'news', 'Speakers wanted for next month', 'Built something you learned from? We have two 15-minute slots. Ask Priya.', NULL, NULL, false, '2027-01-10 19:13:43.557156+00');
INSERT INTO registrations (id, event_id, member_id, external_guest_id, state, created_at, requested_at, registered_at, next_attempt_at) VALUES
	('ef9dcc3d-e05b-4f6d-b713-663c5807a7d6', 'ad744a65-7f85-4166-89bd-a34de9ba7ecd', '9705dac3-18ca-45fa-a6a7-19f41f71a31c', 'L7FYTPNGYT', 'registered', '2026-12-22 18:30:00.009115+00', '2026-12-22 18:30:00.009115+00', '2026-12-22 18:30:00.024677+00', NULL),
	('200f28b2-7f78-424b-a47d-b9d6a2999f6b', 'ad744a65-7f85-4166-89bd-a34de9ba7ecd', '14efe924-a849-4499-b1e2-58f61833da88', 'LLSQLVKVHT', 'registered', '2026-12-22 18:30:00.048473+00', '2026-12-22 18:30:00.048473+00', '2026-12-22 18:30:00.061797+00', NULL);
INSERT INTO member_badges (member_id, code, earned_at) VALUES
	('9705dac3-18ca-45fa-a6a7-19f41f71a31c', 'first_check_in', '2026-12-10 19:30:00.009641+00'),
	('14efe924-a849-4499-b1e2-58f61833da88', 'first_check_in', '2026-12-10 19:30:00.168598+00'),
	('14efe924-a849-4499-b1e2-58f61833da88', 'regular', '2027-01-10 19:13:43.355179+00');
INSERT INTO news_posts (id, title, body, author_id, sent_at) VALUES
	('19e556e7-a383-4f75-aa9f-716a924122bd', 'Speakers wanted for next month', 'Built something you learned from? We have two 15-minute slots. Ask Priya.', NULL, '2027-01-10 19:13:43.557156+00');
INSERT INTO point_events (id, member_id, event_id, kind, ref_id, points, season, created_at) VALUES
	('38fd433d-f2ec-4d6d-b7fc-74ecef66c26e', '14efe924-a849-4499-b1e2-58f61833da88', 'ad744a65-7f85-4166-89bd-a34de9ba7ecd', 'checkin', '5af255ba-ff2a-4423-a3bb-90d01b2463f8', 10, '2026-Q4', '2026-12-24 19:30:00.009504+00'),
	('f1365c41-b55f-43ba-9e4b-ab95dd7205f1', '9705dac3-18ca-45fa-a6a7-19f41f71a31c', 'ad744a65-7f85-4166-89bd-a34de9ba7ecd', 'checkin', 'd9e803b7-1ebe-4d59-b312-04726f967c88', 10, '2026-Q4', '2026-12-24 19:30:00.009504+00');
INSERT INTO point_totals (member_id, period, points, reached_at) VALUES
	('9705dac3-18ca-45fa-a6a7-19f41f71a31c', '2026-Q4', 10, '2026-12-24 19:30:00.009504+00'),
	('14efe924-a849-4499-b1e2-58f61833da88', '2026-Q4', 10, '2026-12-24 19:30:00.009504+00'),
	('14efe924-a849-4499-b1e2-58f61833da88', 'all_time', 10, '2026-12-24 19:30:00.009504+00'),
	('9705dac3-18ca-45fa-a6a7-19f41f71a31c', 'all_time', 10, '2026-12-24 19:30:00.009504+00');
INSERT INTO saved_people (owner_id, saved_id, note, version, source, event_id, created_at, updated_at) VALUES
	('9705dac3-18ca-45fa-a6a7-19f41f71a31c', '14efe924-a849-4499-b1e2-58f61833da88', 'Runs nightly evals on 40k traces. Offered to review our judge prompts. Follow up soon.', 46, 'scan', 'ad744a65-7f85-4166-89bd-a34de9ba7ecd', '2026-12-24 19:30:00.009504+00', '2027-01-10 19:13:43.42133+00');
INSERT INTO photos (id, event_id, uploader_id, upload_id, storage_key, width, height, state, created_at) VALUES
	('6d1c1c53-7a0e-4d0c-9a55-0b5f3f1f2a10', 'ad744a65-7f85-4166-89bd-a34de9ba7ecd', '14efe924-a849-4499-b1e2-58f61833da88', NULL, '3f2a9c0d5e7b41a68c1d2e3f4a5b6c7d', 2048, 1536, 'visible', '2026-12-24 20:00:00+00');
SELECT pg_catalog.setval('saved_people_version_seq', 50, true);
