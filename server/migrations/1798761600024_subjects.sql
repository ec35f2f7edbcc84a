-- What a line is about, so that a clash can name who got there first.
ALTER TABLE activity ADD subject text;
